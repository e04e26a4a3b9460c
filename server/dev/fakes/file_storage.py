from dev.settings import DevSettings
from ojaiki.integrations.file_storage import DirectoryFileStorage, FileStorage


def build_dev_file_storage(settings: DevSettings) -> FileStorage:
    return DirectoryFileStorage(settings.data_directory / "files")
