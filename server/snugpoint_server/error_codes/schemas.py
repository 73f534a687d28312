"""Request, response and file formats of the error-code catalogue."""

import unicodedata

from marshmallow import Schema, ValidationError, fields, validate

from snugpoint_server.languages import DEFAULT_LANGUAGE, LANGUAGES

MAX_VERSION = 2**31 - 1
MAX_CHANGE_COUNT = 5000
SEVERITIES = ("info", "warn", "fault")


def validate_text(text: str) -> None:
    if not text.strip():
        raise ValidationError("Must not be blank.")
    if any(unicodedata.category(character) in ("Cc", "Cs") for character in text):
        raise ValidationError("Must not contain control characters or unpaired surrogates.")


class BundledErrorCodeSchema(Schema):
    code = fields.String(
        required=True,
        validate=[validate.Regexp(r"^E[0-9]{3,4}$"), validate_text],
        metadata={"example": "E012"},
    )
    severity = fields.String(required=True, validate=validate.OneOf(SEVERITIES))
    title = fields.String(required=True, validate=[validate.Length(max=120), validate_text])
    cause = fields.String(required=True, validate=[validate.Length(max=1000), validate_text])
    remedy = fields.String(required=True, validate=[validate.Length(max=1000), validate_text])


class BundledCatalogueSchema(Schema):
    """One language's file of the catalogue that is bundled with the app."""

    version = fields.Integer(required=True, strict=True, validate=validate.Range(1, MAX_VERSION))
    codes = fields.List(
        fields.Nested(BundledErrorCodeSchema), required=True, validate=validate.Length(min=1)
    )


class ErrorCodeChangeSchema(BundledErrorCodeSchema):
    language = fields.String(required=True, data_key="lang", validate=validate.OneOf(LANGUAGES))


class ErrorCodeChangesSchema(Schema):
    codes = fields.List(
        fields.Nested(ErrorCodeChangeSchema),
        required=True,
        validate=validate.Length(1, MAX_CHANGE_COUNT),
    )


class PublishedVersionSchema(Schema):
    version = fields.Integer(required=True)


class ErrorCodeSchema(ErrorCodeChangeSchema):
    source_version = fields.Integer(
        required=True,
        data_key="sourceVersion",
        metadata={"description": "The catalogue version that last changed this text."},
    )


class ErrorCodeListSchema(Schema):
    version = fields.Integer(required=True)
    codes = fields.List(fields.Nested(ErrorCodeSchema), required=True)


class ErrorCodeQuerySchema(Schema):
    since_version = fields.Integer(
        data_key="since",
        load_default=0,
        validate=validate.Range(0, MAX_VERSION),
        metadata={"description": "The version that the client holds. 0 returns every code."},
    )
    language_tag = fields.String(
        data_key="lang",
        load_default=DEFAULT_LANGUAGE,
        metadata={"description": "A language tag. An unsupported language returns English."},
    )
