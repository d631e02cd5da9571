"""Generates OpenAPI 3.1 from Endpoint declarations, with one component per serializer."""

import inspect
import re
from typing import Any

import yaml
from rest_framework import serializers
from rest_framework.schemas.openapi import AutoSchema, SchemaGenerator

from core.endpoints import Access, Endpoint, find_endpoint
from core.error_responses import ComponentField, ErrorBodySerializer
from core.serializers import RoleFilteredSerializer

Schema = dict[str, Any]

# PyYAML writes YAML 1.1 and leaves the state codes "08" and "09" unquoted, which YAML 1.2 parsers read as integers.
yaml.Dumper.add_implicit_resolver("tag:yaml.org,2002:int", re.compile(r"^0[0-9]+$"), ["0"])


class EndpointSchema(AutoSchema):
    def get_operation(self, path: str, method: str) -> Schema:
        self._components: Schema = {}
        handler_name = getattr(self.view, "action", None) or method.lower()
        endpoint = find_endpoint(self.view, handler_name)
        if endpoint is None:
            raise LookupError(f"{method} {path} has no Endpoint declaration")
        is_list = handler_name == "list"

        operation: Schema = {
            "operationId": f"{method.lower()}{path.title()}".translate(str.maketrans("", "", "/{}-_")),
            "description": inspect.getdoc(getattr(self.view, handler_name)) or "",
            "tags": self.get_tags(path, method),
            "parameters": self._build_parameters(path, method, endpoint, is_list),
            "responses": {
                str(endpoint.status): {"description": "Success", **self._build_success_content(endpoint, is_list)},
                "default": {"description": "Error", **_wrap_json(self._build_reference(ErrorBodySerializer))},
            },
        }
        if endpoint.access is Access.PUBLIC:
            operation["security"] = []
        if endpoint.request:
            content = {self.map_parsers(path, method)[0]: {"schema": self._build_reference(endpoint.request)}}
            operation["requestBody"] = {"required": True, "content": content}
        return operation

    def get_components(self, path: str, method: str) -> Schema:
        # Building the operation collects every component that it references.
        self.get_operation(path, method)
        return self._components

    def _build_parameters(self, path: str, method: str, endpoint: Endpoint, is_list: bool) -> list[Schema]:
        parameters = self.get_path_parameters(path, method)
        query_class = self.view.filter_serializer_class if is_list else endpoint.query
        for key, field in query_class().fields.items() if query_class else ():
            parameters.append({"name": key, "in": "query", "required": field.required, "schema": self.map_field(field)})
        if is_list:
            parameters.append({"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}})
        return parameters

    def _build_success_content(self, endpoint: Endpoint, is_list: bool) -> Schema:
        if endpoint.status == 204:
            return {}
        if endpoint.media_type:
            return {"content": {endpoint.media_type: {"schema": {"type": "string"}}}}
        if not is_list:
            return _wrap_json(self._build_reference(endpoint.response or self.view.serializer_class))
        results = {"type": "array", "items": self._build_reference(self.view.serializer_class)}
        properties = {"results": results, "next": {"type": ["string", "null"]}}
        page = {"type": "object", "properties": properties, "required": ["results", "next"]}
        # A list route that declares a response returns either a page or that response.
        return _wrap_json({"oneOf": [page, self._build_reference(endpoint.response)]} if endpoint.response else page)

    def _build_reference(self, serializer_class: type[serializers.Serializer]) -> Schema:
        serializer = serializer_class(context={"member": None})
        name = self.get_component_name(serializer)
        restricted = serializer.get_restricted_keys() if isinstance(serializer, RoleFilteredSerializer) else set()
        self._components[name] = {
            "type": "object",
            "properties": {key: self.map_field(field) for key, field in serializer.fields.items()},
            "required": [key for key, field in serializer.fields.items() if field.required and key not in restricted],
            "additionalProperties": False,
        }
        return {"$ref": f"#/components/schemas/{name}"}

    def map_field(self, field: serializers.Field) -> Schema:
        schema = self._map_field_type(field)
        if field.allow_null:
            schema = {"oneOf": [schema, {"type": "null"}]}
        return {**schema, "description": str(field.help_text)} if field.help_text else schema

    def _map_field_type(self, field: serializers.Field) -> Schema:
        if isinstance(field, serializers.ListSerializer):
            return {"type": "array", "items": self._build_reference(type(field.child))}
        if isinstance(field, serializers.Serializer):
            return self._build_reference(type(field))
        if isinstance(field, serializers.DictField):
            return {"type": "object", "additionalProperties": self.map_field(field.child)}
        if isinstance(field, ComponentField):
            return {"$ref": f"#/components/schemas/{field.component_name}"}
        if isinstance(field, serializers.DecimalField):
            return {"type": "string", "format": "decimal"}
        if isinstance(field, serializers.BooleanField):
            return {"type": "boolean"}
        if isinstance(field, serializers.ChoiceField):
            schema = self.map_choicefield(field)
            return {**schema, "enum": [getattr(choice, "value", choice) for choice in schema["enum"]]}
        return super().map_field(field)


def _wrap_json(schema: Schema) -> Schema:
    return {"content": {"application/json": {"schema": schema}}}


class ApiSchemaGenerator(SchemaGenerator):
    def get_schema(self, request: None = None, public: bool = True) -> Schema:
        schema = super().get_schema(request, public)
        return {
            "openapi": "3.1.0",
            "info": {"title": "Taanka API", "version": "1.0.0"},
            "security": [{"accessToken": []}],
            "paths": dict(sorted(schema["paths"].items())),
            "components": {
                "securitySchemes": {"accessToken": {"type": "http", "scheme": "bearer"}},
                "schemas": dict(sorted(schema["components"]["schemas"].items())),
            },
        }
