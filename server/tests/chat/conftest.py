import pytest


@pytest.fixture
async def group_id(alice, bob, create_group):
    return await create_group(alice, bob)
