one: one.number
