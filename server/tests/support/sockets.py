import asyncio
from collections import defaultdict
from contextlib import asynccontextmanager, nullcontext

import socketio
import uvicorn

EVENT_TIMEOUT_SECONDS = 20


class TestSocket:
    """A real Socket.IO client that queues the events it receives."""

    __test__ = False

    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.queues = defaultdict(asyncio.Queue)
        self.client.on("*", lambda event, data: self.queues[event].put_nowait(data))
        self.client.on("disconnect", lambda reason: self.queues["disconnect"].put_nowait(reason))
        self.client.on("connect_error", lambda data: self.queues["connect_error"].put_nowait(data))

    async def connect(self, url, token):
        await self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )

    async def call(self, event, payload):
        """Send an event and return its acknowledgement."""
        return await self.client.call(event, payload, timeout=EVENT_TIMEOUT_SECONDS)

    async def receive(self, event):
        """Wait for the next `event`, which may also be "disconnect", and return its payload."""
        return await asyncio.wait_for(self.queues[event].get(), EVENT_TIMEOUT_SECONDS)

    def count_received(self, event):
        return self.queues[event].qsize()


class InProcessServer(uvicorn.Server):
    def capture_signals(self):
        return nullcontext()


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port, and yield its URL."""
    config = uvicorn.Config(app, port=0, lifespan="off", log_config=None, proxy_headers=False)
    server = InProcessServer(config)
    task = asyncio.create_task(server.serve())
    while not server.started and not task.done():  # noqa: ASYNC110
        await asyncio.sleep(0.005)
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = server.force_exit = True
        await task
