from kombu.utils import json

from ojaiki.core.side_effects import TaskMessage
from ojaiki.core.task_queue import TASK_REGISTRY


class RecordingDispatcher:
    def __init__(self):
        self.task_messages = []
        self.events = []

    async def dispatch(self, side_effect):
        (self.task_messages if isinstance(side_effect, TaskMessage) else self.events).append(side_effect)

    async def run_tasks(self, context):
        while self.task_messages:
            message = self.task_messages.pop(0)
            # The round trip through Celery's serializer rejects arguments that a real queue cannot carry.
            arguments = json.loads(json.dumps(message.arguments))
            await TASK_REGISTRY[message.task_name].function(context, **arguments)
