"""The Socket.IO endpoint. Each API worker delivers signals to the sockets that it holds."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, NoReturn, get_args
from uuid import UUID

from flask import Flask, request
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from gevent.monkey import is_module_patched
from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from perkbell.authentication import SessionClaims, decode_session_claims
from perkbell.errors import UnauthorizedError
from perkbell.extensions import db
from perkbell.models import AuthSession, Membership, Profile
from perkbell.services.live_updates import (
    MemberSignal,
    OrganizationSignal,
    Resource,
    RevocationSignal,
    Signal,
)
from perkbell.services.sessions import load_session_profile
from perkbell.signal_bus import SignalBus

SESSION_CHECK_INTERVAL_SECONDS = 60
# A phone sends nothing but its token.
MAX_MESSAGE_BYTES = 4096
SIGNAL_ADAPTER: TypeAdapter[Signal] = TypeAdapter(Signal)

logger = logging.getLogger(__name__)


def get_member_room(user_id: UUID) -> str:
    return f"member:{user_id}"


class SocketEndpoint:
    def __init__(self, app: Flask, socketio: SocketIO, signal_bus: SignalBus) -> None:
        self.app = app
        self.socketio = socketio
        self.signal_bus = signal_bus
        self.claims_by_socket_id: dict[str, SessionClaims] = {}
        self.is_listening = False

    def handle_connect(self, auth: Any = None) -> None:
        socket_id: str = request.sid  # type: ignore[attr-defined]
        self.start_listening()
        try:
            claims = decode_session_claims(auth.get("token") if isinstance(auth, dict) else None)
            # Stored before the check, so that a revocation during the check finds the socket.
            self.claims_by_socket_id[socket_id] = claims
            load_session_profile(claims.session_id, claims.user_id)
        except UnauthorizedError as error:
            self.claims_by_socket_id.pop(socket_id, None)
            raise ConnectionRefusedError(error.code) from error
        except SQLAlchemyError:
            logger.exception("The session of a socket could not be checked")
            # A client reconnects by itself after a closed transport, but not after a refusal.
            self.socketio.server.eio.disconnect(self.get_transport_id(socket_id))
        else:
            join_room(get_member_room(claims.user_id))

    def handle_disconnect(self, _reason: str) -> None:
        self.claims_by_socket_id.pop(request.sid, None)  # type: ignore[attr-defined]

    def start_listening(self) -> None:
        """Subscribe at the first socket, so that Celery workers and CLI commands never do."""
        if not self.is_listening:
            self.is_listening = True
            self.socketio.start_background_task(
                self.signal_bus.listen, self.deliver_signal, self.resynchronize_sockets
            )
            self.socketio.start_background_task(self.check_sessions_periodically)
        self.signal_bus.has_attempted_subscription.wait()

    @contextmanager
    def enter_background_context(self) -> Iterator[None]:
        """Provide a database session, and keep the calling loop alive after a failure."""
        try:
            with self.app.app_context():
                yield
        except Exception:
            logger.exception("A background step of the socket endpoint failed")

    def deliver_signal(self, message: bytes) -> None:
        with self.enter_background_context():
            match SIGNAL_ADAPTER.validate_json(message):
                case MemberSignal(user_id=user_id, event_name=event_name, payload=payload):
                    self.socketio.emit(event_name, payload, to=get_member_room(user_id))
                case OrganizationSignal(org_id=org_id, resources=resources):
                    self.request_refetch(self.list_connected_members(org_id), resources)
                case RevocationSignal(session_ids=session_ids):
                    self.close_sockets(session_ids)

    def list_connected_user_ids(self) -> set[UUID]:
        return {claims.user_id for claims in self.claims_by_socket_id.values()}

    def list_connected_members(self, org_id: UUID) -> set[UUID]:
        """Query at delivery: a room per organization would go stale when a membership changes."""
        statement = select(Membership.user_id).where(
            Membership.org_id == org_id, Membership.user_id.in_(self.list_connected_user_ids())
        )
        return set(db.session.scalars(statement))

    def request_refetch(self, user_ids: set[UUID], resources: list[Resource]) -> None:
        # An empty list of rooms would address every socket.
        if user_ids:
            rooms = [get_member_room(user_id) for user_id in user_ids]
            self.socketio.emit("refetch", {"resources": resources}, to=rooms)

    def resynchronize_sockets(self) -> None:
        self.close_revoked_sockets()
        self.request_refetch(self.list_connected_user_ids(), list(get_args(Resource)))

    def check_sessions_periodically(self) -> NoReturn:
        """Bound the life of a socket whose revocation signal was lost."""
        while True:
            self.socketio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            self.close_revoked_sockets()

    def close_revoked_sockets(self) -> None:
        with self.enter_background_context():
            session_ids = {claims.session_id for claims in self.claims_by_socket_id.values()}
            statement = (
                select(AuthSession.id)
                .join(Profile)
                .where(AuthSession.id.in_(session_ids), Profile.disabled_at.is_(None))
            )
            self.close_sockets(session_ids.difference(db.session.scalars(statement)))

    def close_sockets(self, session_ids: set[UUID]) -> None:
        for socket_id, claims in list(self.claims_by_socket_id.items()):
            if claims.session_id in session_ids:
                del self.claims_by_socket_id[socket_id]
                transport_id = self.get_transport_id(socket_id)
                # The first call stops the client's reconnection. The second closes the transport,
                # and blocks until the client has read what is queued for it.
                self.socketio.server.disconnect(socket_id)
                self.socketio.start_background_task(
                    self.socketio.server.eio.disconnect, transport_id
                )

    def get_transport_id(self, socket_id: str) -> str:
        # Never None, for which Engine.IO would disconnect every client.
        return self.socketio.server.manager.eio_sid_from_sid(socket_id, "/") or ""


def register_sockets(app: Flask, signal_bus: SignalBus) -> None:
    socketio = SocketIO(
        app,
        transports=["websocket"],
        async_mode="gevent" if is_module_patched("socket") else "threading",
        # The token authenticates a socket, not a cookie, so its Origin grants nothing.
        cors_allowed_origins="*",
        manage_session=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    endpoint = SocketEndpoint(app, socketio, signal_bus)
    socketio.on_event("connect", endpoint.handle_connect)
    socketio.on_event("disconnect", endpoint.handle_disconnect)
