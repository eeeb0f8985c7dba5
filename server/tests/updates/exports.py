import json

RUNTIME_VERSION = "1.0.0"


def write_export(directory, *, bundle_text, platforms=("ios", "android")):
    """Write the layout of `expo export`; each bundle contains `<platform> <bundle_text>`."""
    (directory / "assets").mkdir(exist_ok=True)
    (directory / "assets" / "0a1b").write_bytes(b"font")
    file_metadata = {}
    for platform in platforms:
        (directory / f"{platform}.hbc").write_text(f"{platform} {bundle_text}")
        assets = [{"path": "assets/0a1b", "ext": "ttf"}]
        file_metadata[platform] = {"bundle": f"{platform}.hbc", "assets": assets}
    metadata = {"version": 0, "bundler": "metro", "fileMetadata": file_metadata}
    (directory / "metadata.json").write_text(json.dumps(metadata))
    config = {"name": "مفتاح", "runtimeVersion": RUNTIME_VERSION}
    (directory / "app-config.json").write_text(json.dumps(config))
