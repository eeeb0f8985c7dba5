"""The sockets of one server process, and the routing of messages to their queues."""

import asyncio
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from moftah.realtime.schemas import DeliveryCommand, ReauthenticationCommand

MAX_PENDING_MESSAGES = 100

# Serialized JSON to send, or an instruction to check the socket's session.
QueuedMessage = str | ReauthenticationCommand


class Subscription:
    """The queue of one socket. Enqueueing never waits, so a slow socket delays no other."""

    __slots__ = ("interruption", "queue")

    def __init__(self) -> None:
        self.queue: asyncio.Queue[QueuedMessage] = asyncio.Queue(MAX_PENDING_MESSAGES)
        # Resolves when a message was lost. The socket then closes, and its client refetches.
        self.interruption: asyncio.Future[None] = asyncio.get_running_loop().create_future()

    def enqueue_message(self, message: QueuedMessage) -> None:
        try:
            self.queue.put_nowait(message)
        except asyncio.QueueFull:
            self.interrupt_delivery()

    def interrupt_delivery(self) -> None:
        if not self.interruption.done():
            self.interruption.set_result(None)


class SubscriptionHub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self.subscriptions_by_member: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_member(self, member_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self.subscriptions_by_member[member_id]
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self.subscriptions_by_member[member_id]

    def dispatch_command(self, command: DeliveryCommand | ReauthenticationCommand) -> None:
        if isinstance(command, DeliveryCommand):
            self.enqueue_message(command.event.model_dump_json(by_alias=True), command.member_ids)
        else:
            self.enqueue_message(command, [command.member_id])

    def enqueue_message(
        self, message: QueuedMessage, member_ids: Iterable[UUID] | None = None
    ) -> None:
        """Enqueue message for each socket of member_ids, or of all members if that is None."""
        for member_id in self.subscriptions_by_member if member_ids is None else set(member_ids):
            for subscription in self.subscriptions_by_member.get(member_id, ()):
                subscription.enqueue_message(message)

    def suspend_delivery(self) -> None:
        """Interrupt every subscription, and hold new sockets until is_listening is set again."""
        self.is_listening.clear()
        for subscriptions in self.subscriptions_by_member.values():
            for subscription in subscriptions:
                subscription.interrupt_delivery()
