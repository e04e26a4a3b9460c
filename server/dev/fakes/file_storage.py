from dev.settings import DevSettings
from ojaiki.integrations.file_storage import FileStorage


def build_dev_file_storage(settings: DevSettings) -> FileStorage:
    return FileStorage()
