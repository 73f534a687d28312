"""Request and response bodies of the sign-in routes."""

from typing import Any

from marshmallow import Schema, fields, pre_load, validate

from snugpoint_server.auth.codes import CODE_LENGTH


class CodeRequestSchema(Schema):
    email = fields.Email(
        required=True,
        validate=[
            validate.Length(max=254),
            # Printable ASCII without quotes: a quoted local part may hold control characters.
            validate.Regexp(r"^[!#-~]+$", error="Only unquoted ASCII addresses are supported."),
        ],
    )

    @pre_load
    def normalize_email(self, body: Any, **_kwargs: Any) -> Any:
        if isinstance(body, dict) and isinstance(body.get("email"), str):
            return {**body, "email": body["email"].strip().lower()}
        return body


class CodeVerificationSchema(CodeRequestSchema):
    code = fields.String(
        required=True,
        validate=[
            validate.Length(equal=CODE_LENGTH),
            validate.Regexp(rf"^[0-9]{{{CODE_LENGTH}}}$"),
        ],
    )


class SessionSchema(Schema):
    user_id = fields.UUID(required=True, data_key="userId")
    access_token = fields.String(required=True, data_key="accessToken")
    expires_at = fields.AwareDateTime(required=True, data_key="expiresAt")
