from ojaiki.core.outbox_runner import call_task
from ojaiki.core.task_arguments import ArgumentCipher


class RecordingDispatcher:
    """Runs the recorded tasks in order and lets their exceptions reach the test. Their outbox rows stay unclaimed."""

    def __init__(self, settings):
        self._cipher = ArgumentCipher(settings)
        self.task_messages = []
        self.events = []

    def encode_arguments(self, message):
        self.task_messages.append(message)
        return self._cipher.encrypt_arguments(message.arguments)

    async def dispatch(self, *messages):
        self.events.extend(messages)

    async def run_tasks(self, context):
        while self.task_messages:
            message = self.task_messages.pop(0)
            arguments = self._cipher.decrypt_arguments(self._cipher.encrypt_arguments(message.arguments))
            await call_task(context, task_name=message.task_name, arguments=arguments)
