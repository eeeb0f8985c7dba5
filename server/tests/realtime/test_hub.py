import asyncio
from uuid import uuid4

from moftah.realtime import listener
from moftah.realtime.hub import MAX_PENDING_MESSAGES, SubscriptionHub


async def test_full_queue_interrupts_only_its_own_subscription():
    hub = SubscriptionHub()
    with hub.subscribe_member(uuid4()) as stalled, hub.subscribe_member(uuid4()) as responsive:
        for _ in range(MAX_PENDING_MESSAGES + 1):
            hub.enqueue_message("message")
            responsive.queue.get_nowait()

        assert (stalled.interruption.done(), responsive.interruption.done()) == (True, False)


async def test_empty_recipient_list_is_not_a_broadcast():
    hub = SubscriptionHub()
    with hub.subscribe_member(uuid4()) as subscription:
        hub.enqueue_message("message", [])

        assert subscription.queue.empty()


async def test_hub_retains_nothing_of_a_closed_subscription():
    hub = SubscriptionHub()

    with hub.subscribe_member(uuid4()):
        hub.enqueue_message("message", [uuid4()])

    assert hub.subscriptions_by_member == {}


async def test_idle_subscription_receives_a_heartbeat(settings, monkeypatch):
    monkeypatch.setattr(listener, "HEARTBEAT_INTERVAL_SECONDS", 0.05)
    hub = SubscriptionHub()

    with hub.subscribe_member(uuid4()) as subscription:
        async with asyncio.TaskGroup() as tasks:
            task = tasks.create_task(listener.run_listener(hub, database_url=settings.database_url))
            message = await asyncio.wait_for(subscription.queue.get(), timeout=30)
            task.cancel()

    assert message == '{"type":"heartbeat"}'
