from ojaiki.core.settings import Settings


class FileStorage:
    pass


def build_file_storage(settings: Settings) -> FileStorage:
    return FileStorage()
