"""Write the OpenAPI document: `python -m reshipa.openapi OUTPUT_PATH`."""

import argparse
import json
from pathlib import Path

from flask import Flask

from reshipa.api import register_routes


def render_openapi_document() -> str:
    document = register_routes(Flask("reshipa")).spec.to_dict()
    # flask-smorest always adds this schema, which no route uses.
    del document["components"]["schemas"]["PaginationMetadata"]
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description="Write the OpenAPI document.")
    parser.add_argument("output_path", type=Path)
    parser.parse_args().output_path.write_text(render_openapi_document(), encoding="utf-8")


if __name__ == "__main__":
    main()
