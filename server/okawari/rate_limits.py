import time
from dataclasses import dataclass
from ipaddress import IPv6Address, ip_address, ip_network

from limits import parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis

from okawari.errors import RateLimitedError
from okawari.settings import Settings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: str
    """In the notation of the `limits` package, such as "20/hour"."""


def get_subscriber_network(host: str) -> str:
    """Map an IPv6 address to its /64 network, since one subscriber holds all of that."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if not isinstance(address, IPv6Address):
        return str(address)
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


class RateLimiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:rate-limit",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._limiter = MovingWindowRateLimiter(storage)
        self._ip_multiplier = settings.ip_rate_limit_multiplier

    async def check(self, limit: RateLimit, key: str, *, multiplier: int = 1) -> None:
        """Count one request for `key`, and raise RateLimitedError if it exceeds `limit`."""
        item = parse(limit.rate)
        item.amount *= multiplier
        if await self._limiter.hit(item, limit.name, key):
            return
        window = await self._limiter.get_window_stats(item, limit.name, key)
        raise RateLimitedError(
            f"Rate limit {limit.name} of {item} exceeded",
            retry_after_seconds=window.reset_time - time.time(),
        )

    async def check_ip(self, limit: RateLimit, client_ip: str) -> None:
        await self.check(limit, get_subscriber_network(client_ip), multiplier=self._ip_multiplier)
