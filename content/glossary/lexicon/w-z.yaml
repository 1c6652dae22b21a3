worse.adjective: tệ hơn | より悪い | peor | pior | แย่กว่า | lebih buruk
worst.adjective: tệ nhất | 最悪の | el peor | o pior | แย่ที่สุด | terburuk
