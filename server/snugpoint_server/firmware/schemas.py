"""Request, response and manifest formats of the firmware catalogue."""

from flask_smorest.fields import Upload
from marshmallow import EXCLUDE, Schema, fields, validate

MANIFEST_FORMAT_VERSION = 1
TOOL_MODELS = ("CT-08P", "CT-18P", "CA-60R")


class ManifestSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    format_version = fields.Integer(
        required=True,
        strict=True,
        data_key="formatVersion",
        validate=validate.Equal(MANIFEST_FORMAT_VERSION),
    )
    model = fields.String(required=True, validate=validate.OneOf(TOOL_MODELS))
    hardware_revisions = fields.List(
        fields.String(validate=validate.Regexp(r"[0-9A-Za-z.-]{1,16}\Z")),
        required=True,
        data_key="hardwareRevisions",
        validate=validate.Length(min=1),
    )
    version = fields.String(
        required=True, validate=validate.Regexp(r"[0-9]{1,6}(\.[0-9]{1,6}){0,3}\Z")
    )
    image_length = fields.Integer(
        required=True, strict=True, data_key="imageLength", validate=validate.Range(min=1)
    )
    image_sha256 = fields.String(
        required=True, data_key="imageSha256", validate=validate.Regexp(r"[0-9A-Fa-f]{64}\Z")
    )


class FirmwareUploadSchema(Schema):
    package = Upload(required=True, metadata={"description": "Zip of manifest.json and image.bin."})


class FirmwareItemSchema(Schema):
    model = fields.String(required=True, metadata={"example": "CT-18P"})
    version = fields.String(required=True, metadata={"example": "2.5.0"})
    url = fields.String(
        required=True,
        metadata={
            "description": "The package's address, relative to the API's base URL.",
            "example": "firmware/7b0c7c52-3f0e-4d55-9d0b-2a4f6f1c9e11.zip",
        },
    )
    sha256 = fields.String(required=True, metadata={"description": "Of the whole package, in hex."})


class FirmwareListSchema(Schema):
    releases = fields.List(fields.Nested(FirmwareItemSchema), required=True, data_key="items")
