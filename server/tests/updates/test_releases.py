import hashlib
import json
import re
from base64 import b64decode, urlsafe_b64encode
from email import message_from_bytes
from uuid import uuid4

import pytest
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.hashes import SHA256

from tests.support.certificates import write_key_pair
from tests.updates.exports import RUNTIME_VERSION, write_export

parametrize_platforms = pytest.mark.parametrize("platform", ["ios", "android"])


@pytest.fixture
def public_key(tmp_path):
    return write_key_pair(tmp_path)


@pytest.fixture
def key_variables(tmp_path, public_key):
    return {
        "MOFTAH_UPDATE_PRIVATE_KEY": str(tmp_path / "private-key.pem"),
        "MOFTAH_UPDATE_CERTIFICATE": str(tmp_path / "certificate.pem"),
    }


@pytest.fixture
def publish_update(run_command, tmp_path, key_variables):
    async def export_and_publish(bundle_text="v1", **variables):
        write_export(tmp_path, bundle_text=bundle_text)
        return await run_command(["publish-update", str(tmp_path)], **key_variables | variables)

    return export_and_publish


@pytest.fixture
def roll_back_update(run_command, key_variables):
    return lambda: run_command(["roll-back-update", RUNTIME_VERSION], **key_variables)


async def request_manifest(client, platform="ios", **header_overrides):
    headers = {
        "accept": "multipart/mixed,application/expo+json,application/json",
        "expo-protocol-version": "1",
        "expo-platform": platform,
        "expo-runtime-version": RUNTIME_VERSION,
        "expo-expect-signature": 'sig, keyid="main", alg="rsa-v1_5-sha256"',
    } | {name.replace("_", "-"): value for name, value in header_overrides.items()}
    return await client.get("/updates/manifest", headers=headers)


async def fetch_part(client, platform="ios"):
    response = await request_manifest(client, platform)
    envelope = f"content-type: {response.headers['content-type']}\r\n\r\n".encode()
    (part,) = message_from_bytes(envelope + response.content).get_payload()
    return part


async def fetch_body(client, platform="ios"):
    return json.loads((await fetch_part(client, platform)).get_payload(decode=True))


def has_valid_signature(part, public_key):
    signature = re.fullmatch('sig="(.+)", keyid="main"', part["expo-signature"])[1]
    digest = public_key.recover_data_from_signature(b64decode(signature), PKCS1v15(), SHA256())
    return digest == hashlib.sha256(part.get_payload(decode=True)).digest()


@parametrize_platforms
async def test_manifest_is_signed(anonymous_client, publish_update, public_key, platform):
    await publish_update()

    part = await fetch_part(anonymous_client, platform)

    assert part["content-disposition"] == 'form-data; name="manifest"'
    assert has_valid_signature(part, public_key)


@parametrize_platforms
async def test_every_asset_matches_its_hash(anonymous_client, publish_update, platform):
    await publish_update()

    manifest = await fetch_body(anonymous_client, platform)

    for asset in [manifest["launchAsset"], *manifest["assets"]]:
        digest = hashlib.sha256((await anonymous_client.get(asset["url"])).content).digest()
        assert asset["hash"] == urlsafe_b64encode(digest).decode().rstrip("=")


@parametrize_platforms
async def test_each_platform_gets_its_own_bundle(anonymous_client, publish_update, platform):
    await publish_update()

    manifest = await fetch_body(anonymous_client, platform)

    assert (await anonymous_client.get(manifest["launchAsset"]["url"])).text == f"{platform} v1"


async def test_manifest_time_has_the_format_that_clients_parse(anonymous_client, publish_update):
    await publish_update()

    manifest = await fetch_body(anonymous_client)

    assert re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z", manifest["createdAt"])


async def test_manifest_contains_the_app_config(anonymous_client, publish_update):
    await publish_update()

    manifest = await fetch_body(anonymous_client)

    assert manifest["extra"]["expoClient"] == {"name": "مفتاح", "runtimeVersion": "1.0.0"}


async def test_another_runtime_version_gets_no_update(anonymous_client, publish_update):
    await publish_update()

    response = await request_manifest(anonymous_client, expo_runtime_version="2.0.0")

    assert (response.status_code, response.headers["expo-protocol-version"]) == (204, "1")


async def test_phone_on_the_current_update_gets_no_update(anonymous_client, publish_update):
    await publish_update()
    update_id = (await fetch_body(anonymous_client))["id"]

    response = await request_manifest(anonymous_client, expo_current_update_id=update_id.upper())

    assert response.status_code == 204


async def test_rollback_offers_the_previous_bundle_as_a_newer_update(
    anonymous_client, publish_update, roll_back_update
):
    await publish_update("v1")
    await publish_update("v2")
    faulty_manifest = await fetch_body(anonymous_client)

    await roll_back_update()

    manifest = await fetch_body(anonymous_client)
    assert (await anonymous_client.get(manifest["launchAsset"]["url"])).text == "ios v1"
    assert manifest["createdAt"] > faulty_manifest["createdAt"]


async def test_rollback_of_every_update_is_a_signed_directive(
    anonymous_client, publish_update, roll_back_update, public_key
):
    await publish_update("v1")
    await publish_update("v2")

    await roll_back_update()
    await roll_back_update()

    assert (await fetch_body(anonymous_client))["type"] == "rollBackToEmbedded"
    assert has_valid_signature(await fetch_part(anonymous_client), public_key)


async def test_phone_on_the_embedded_bundle_gets_no_directive(
    anonymous_client, publish_update, roll_back_update
):
    await publish_update()
    await roll_back_update()
    embedded_id = str(uuid4())

    response = await request_manifest(
        anonymous_client, expo_current_update_id=embedded_id, expo_embedded_update_id=embedded_id
    )

    assert response.status_code == 204


async def test_rollback_without_an_update_fails(roll_back_update):
    result = await roll_back_update()

    assert result.exit_code == 1
    assert "has no update to roll back" in result.stderr


async def test_publishing_with_the_key_of_another_certificate_fails(
    publish_update, tmp_path_factory
):
    other_directory = tmp_path_factory.mktemp("other-key")
    write_key_pair(other_directory)

    result = await publish_update(
        MOFTAH_UPDATE_PRIVATE_KEY=str(other_directory / "private-key.pem")
    )

    assert result.exit_code == 1
    assert "is not the RSA key of" in result.stderr


async def test_publishing_an_export_of_one_platform_fails(run_command, tmp_path, key_variables):
    write_export(tmp_path, bundle_text="v1", platforms=["ios"])

    result = await run_command(["publish-update", str(tmp_path)], **key_variables)

    assert result.exit_code == 1
    assert "lacks platform=android" in result.stderr
