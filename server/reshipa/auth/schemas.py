"""Schemas of the sign-in routes and of the provider's claims."""

from dataclasses import dataclass

from marshmallow import fields

from reshipa.auth.accounts import ExternalProfile
from reshipa.auth.models import Role
from reshipa.schemas import ApiSchema, create_pattern_validators, create_text_validators

MAX_CLAIM_LENGTH = 255


@dataclass(frozen=True)
class AuthorizationRequest:
    redirect_uri: str
    state: str
    code_challenge: str


class AuthorizationQuerySchema(ApiSchema):
    target_class = AuthorizationRequest

    redirect_uri = fields.String(required=True, validate=create_text_validators(500))
    state = fields.String(required=True, validate=create_text_validators(200, min_length=1))
    code_challenge = fields.String(
        required=True,
        validate=create_pattern_validators(
            r"^[A-Za-z0-9_-]{43}$", error="must be a SHA-256 digest in unpadded base64url"
        ),
    )


class CallbackQuerySchema(ApiSchema):
    state = fields.String(required=True, validate=create_text_validators(4000))


class SessionRequestSchema(ApiSchema):
    code = fields.String(required=True, validate=create_text_validators(500, min_length=1))
    code_verifier = fields.String(
        required=True,
        validate=create_pattern_validators(
            r"^[A-Za-z0-9._~-]{43,128}$",
            error="must be 43 to 128 characters from A-Z, a-z, 0-9, ., _, ~ and -",
        ),
    )


class ProfileSchema(ApiSchema):
    id = fields.UUID(required=True)
    external_user_id = fields.String(required=True)
    display_name = fields.String(required=True)
    role = fields.Enum(Role, by_value=fields.String, required=True)
    assembly_name = fields.String(required=True)


class SessionSchema(ApiSchema):
    token = fields.String(required=True)
    profile = fields.Nested(ProfileSchema, required=True)


class ClaimsSchema(ApiSchema):
    target_class = ExternalProfile

    external_user_id = fields.String(
        data_key="sub",
        required=True,
        validate=create_text_validators(MAX_CLAIM_LENGTH, min_length=1),
    )
    display_name = fields.String(
        data_key="name", required=True, validate=create_text_validators(MAX_CLAIM_LENGTH)
    )
    role = fields.Enum(Role, by_value=fields.String, required=True)
    assembly_name = fields.String(
        data_key="assembly_name", required=True, validate=create_text_validators(MAX_CLAIM_LENGTH)
    )
