from datetime import timedelta

from werkzeug.security import generate_password_hash

from aislemark.access.roles import DEFAULT_MODULES, Role
from aislemark.clock import get_current_time
from aislemark.models import JsonObject
from aislemark.users.models import User
from dev.seed.context import SeedContext, read_seed_file

PASSWORD: str = read_seed_file("users")["password"]
# The password is public, so one iteration loses nothing and keeps the tests fast.
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


def add_user(context: SeedContext, description: JsonObject) -> User:
    role = Role(description["role"])
    return context.add_record(
        User,
        description["email"],
        name=description["name"],
        email=description["email"],
        password_hash=PASSWORD_HASH,
        role=role,
        modules=list(description.get("modules", DEFAULT_MODULES[role])),
        active=description.get("active", True),
    )


def seed_users(context: SeedContext) -> None:
    context.users = [add_user(context, user) for user in read_seed_file("users")["users"]]
    for index, user in enumerate(context.users):
        if user.last_sync_at is None:
            user.last_sync_at = get_current_time() - timedelta(minutes=47 * index)
