"""Private instances of PostgreSQL, Redis and SeaweedFS, which a test may stop and restart."""

import os
import shutil
import socket
import subprocess
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import boto3
from botocore.exceptions import BotoCoreError, ClientError

from dev.processes import find_free_port, run_process, wait_until

# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None
S3_CREDENTIALS = {
    "AWS_ACCESS_KEY_ID": "test-access-key",
    "AWS_SECRET_ACCESS_KEY": "test-secret-key",
    "AWS_DEFAULT_REGION": "us-east-1",
}
SEAWEEDFS_PORT_OPTIONS = [
    f"-{service}.port{protocol}"
    for service in ("master", "volume", "filer", "s3")
    for protocol in ("", ".grpc")
]


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


class PostgresService:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self._bin = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        self.url = f"postgresql://okawari@127.0.0.1:{self._port}/okawari"
        self._run("initdb", "--username=okawari", "--auth=trust", "--no-sync")

    def _run(self, program, *arguments, check=True):
        subprocess.run(
            [self._bin / program, "--pgdata", f"{self._directory}/data", *arguments],
            user=POSTGRES_USER,
            cwd=self._directory,
            stdout=subprocess.DEVNULL,
            check=check,
        )

    def start(self):
        options = f"-h 127.0.0.1 -p {self._port} -k {self._directory}"
        self._run("pg_ctl", "start", "--wait", "--log=postgres.log", "-o", options)

    def crash(self):
        self._run("pg_ctl", "stop", "--wait", "--mode=immediate", check=False)


@contextmanager
def run_postgres():
    with TemporaryDirectory() as directory:
        if POSTGRES_USER:
            shutil.chown(directory, POSTGRES_USER)
        service = PostgresService(directory)
        service.start()
        try:
            yield service
        finally:
            service.crash()


class ProcessService:
    def __init__(self, command, environment, output, is_ready=lambda: True):
        self._arguments = (command, environment, output)
        self._is_ready = is_ready
        self._stack = ExitStack()

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self._stack.close()

    def start(self):
        self._process = self._stack.enter_context(run_process(*self._arguments))
        wait_until(self._is_ready)

    def crash(self):
        self._process.kill()
        self._process.wait()


def create_redis_service(port, output):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return ProcessService(command, {}, output, lambda: is_listening(port))


@contextmanager
def run_seaweedfs(directory, output):
    """Yield the settings for an empty bucket, and a function that lists its keys."""
    ports = {option: find_free_port() for option in SEAWEEDFS_PORT_OPTIONS}
    command = [
        *("weed", "server", "-s3", f"-dir={directory}", "-ip=127.0.0.1", "-s3.port.iceberg=0"),
        *("-master.volumeSizeLimitMB=64", "-master.telemetry=false", "-volume.preStopSeconds=0"),
        *(f"{option}={port}" for option, port in ports.items()),
    ]
    endpoint_url = f"http://127.0.0.1:{ports['-s3.port']}"
    client = boto3.client(
        "s3",
        endpoint_url=endpoint_url,
        aws_access_key_id=S3_CREDENTIALS["AWS_ACCESS_KEY_ID"],
        aws_secret_access_key=S3_CREDENTIALS["AWS_SECRET_ACCESS_KEY"],
        region_name=S3_CREDENTIALS["AWS_DEFAULT_REGION"],
    )

    def create_bucket():
        try:
            return client.create_bucket(Bucket="media")
        except (BotoCoreError, ClientError):
            return None

    def list_keys():
        return [item["Key"] for item in client.list_objects_v2(Bucket="media").get("Contents", [])]

    with run_process(command, S3_CREDENTIALS, output):
        wait_until(lambda: is_listening(ports["-s3.port"]) and create_bucket())
        yield {"S3_BUCKET": "media", "S3_ENDPOINT_URL": endpoint_url, **S3_CREDENTIALS}, list_keys
