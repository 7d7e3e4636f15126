"""Test logins of the stand-in expense service."""

from reshipa.auth.accounts import ExternalProfile
from reshipa.auth.models import Role

ASSEMBLY_NAME = "若葉市議会"

LOGINS_BY_ID = {
    login.external_user_id: login
    for login in (
        ExternalProfile("member-1", "山田 花子", Role.MEMBER, ASSEMBLY_NAME),
        ExternalProfile("staff-1", "佐藤 一郎", Role.STAFF, ASSEMBLY_NAME),
    )
}


def get_profile(external_user_id: str) -> ExternalProfile:
    """Return the test login with this id. Any other id is a member who is named after it."""
    default_profile = ExternalProfile(
        external_user_id, external_user_id, Role.MEMBER, ASSEMBLY_NAME
    )
    return LOGINS_BY_ID.get(external_user_id, default_profile)
