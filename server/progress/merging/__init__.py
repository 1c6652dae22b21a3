"""Merges events into a learner's rows.

Every merge is commutative (minimum, maximum, sum or last writer wins), so the order in which
devices sync cannot change the result. Each table costs one read and one write for a whole batch.
"""
