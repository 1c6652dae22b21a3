from accounts.models import User


def lock_user(user: User) -> None:
    """Serialize this transaction with the learner's other ones, without blocking FK inserts."""
    User.objects.select_for_update(no_key=True).values("id").get(id=user.id)
