"""A flask-smorest blueprint whose argument errors are ApiErrors."""

from typing import NoReturn

from flask import Request
from flask_smorest import Blueprint
from flask_smorest.fields import Upload
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest

from reshipa.errors import ApiError, ErrorCode, create_validation_error, flatten_messages

BINARY_SCHEMA = {"type": "string", "format": "binary"}


class ApiParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> object:
        try:
            return super().load_json(req, schema)
        # Python's decoder raises the last two for deep nesting and for very long integers.
        except (BadRequest, RecursionError, ValueError) as error:
            raise ApiError(ErrorCode.BAD_REQUEST, "request body must be valid JSON") from error

    def load_files(self, req: Request, schema: Schema) -> object:
        """Load a multipart body's fields with its files, so that one schema documents both."""
        file_names = [
            field.data_key for field in schema.fields.values() if isinstance(field, Upload)
        ]
        files = {name: file for name, file in req.files.items() if name in file_names}
        texts = {name: text for name, text in req.form.items() if name not in file_names}
        return {**files, **texts}

    def handle_error(
        self, error: ValidationError, req: Request, schema: Schema, **kwargs: object
    ) -> NoReturn:
        # webargs nests the messages under their one location, such as "json" or "query".
        (messages,) = error.messages_dict.values()
        raise create_validation_error(flatten_messages(messages))


class ApiBlueprint(Blueprint):
    ARGUMENTS_PARSER = ApiParser()
