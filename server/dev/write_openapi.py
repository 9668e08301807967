"""Write the OpenAPI document to openapi.json, or to the path given as the first argument."""

import json
import sys
from pathlib import Path

from dev.settings import SERVER_DIRECTORY, load_development_settings
from okawari.adapters import create_adapters
from okawari.main import create_app


def write_openapi(output_path: Path) -> None:
    settings = load_development_settings()
    document = create_app(settings, create_adapters(settings)).openapi()
    output_path.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n", "utf-8")


if __name__ == "__main__":
    write_openapi(Path(sys.argv[1]) if len(sys.argv) > 1 else SERVER_DIRECTORY / "openapi.json")
