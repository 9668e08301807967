async def publish(user, title="Stew", **fields):
    return await user.create("recipes", title=title, visibility="community", **fields)


async def get_page(user, **parameters):
    response = await user.client.get("/community/recipes", params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def list_titles(user, **parameters):
    return [item["title"] for item in (await get_page(user, **parameters))["items"]]


async def get_arrangements(author, recipe, **parameters):
    url = f"/recipes/{recipe['id']}/arrangements"
    return (await author.client.get(url, params=parameters)).json()
