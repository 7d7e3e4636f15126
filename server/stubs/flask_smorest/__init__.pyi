"""Types for the parts of flask-smorest that this project uses. The library ships none."""

from collections.abc import Callable, Mapping
from typing import ClassVar, TypeAlias, TypeVar

import flask
from apispec import APISpec
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

_View = TypeVar("_View", bound=Callable[..., object])
_SchemaArgument: TypeAlias = type[Schema] | Schema | Mapping[str, object]

class Blueprint(flask.Blueprint):
    ARGUMENTS_PARSER: ClassVar[FlaskParser]
    def arguments(
        self,
        schema: _SchemaArgument,
        *,
        location: str = ...,
        content_type: str | None = None,
        as_kwargs: bool = False,
    ) -> Callable[[_View], _View]: ...
    def response(
        self,
        status_code: int,
        schema: _SchemaArgument | None = None,
        *,
        content_type: str | None = None,
    ) -> Callable[[Callable[..., object]], Callable[..., flask.Response]]: ...
    def alt_response(
        self,
        status_code: int,
        response: str | None = None,
        *,
        schema: _SchemaArgument | None = None,
    ) -> Callable[[_View], _View]: ...
    @staticmethod
    def doc(**kwargs: object) -> Callable[[_View], _View]: ...

class Api:
    ERROR_SCHEMA: ClassVar[type[Schema]]
    spec: APISpec
    def __init__(self, app: flask.Flask, *, spec_kwargs: Mapping[str, object]) -> None: ...
    def register_blueprint(self, blueprint: Blueprint) -> None: ...
