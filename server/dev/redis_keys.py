from redis import Redis


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with Redis.from_url(redis_url) as client:
        for key in client.scan_iter(f"{key_prefix}*"):
            client.delete(key)
