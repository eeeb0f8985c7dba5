"""Reading of API responses."""


async def get_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


async def list_items(client, path, **params):
    return (await get_json(client, path, **params))["items"]


async def list_item_values(client, path, field_name, **params):
    return [item[field_name] for item in await list_items(client, path, **params)]


async def list_item_ids(client, path, **params):
    return await list_item_values(client, path, "id", **params)


def get_error(response):
    return response.status_code, response.json().get("code")
