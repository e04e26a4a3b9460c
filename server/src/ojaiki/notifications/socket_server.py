from fastapi import FastAPI


def mount_socket_server(app: FastAPI) -> None:
    pass
