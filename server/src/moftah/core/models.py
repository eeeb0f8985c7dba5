"""The declarative base and the column types that all domains share."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, validates

from moftah.core.clock import get_now
from moftah.core.text import build_search_key

EgpColumn = Annotated[int, mapped_column(BigInteger)]
PercentColumn = Annotated[Decimal, mapped_column(Numeric(5, 2))]
InsertTimeColumn = Annotated[datetime, mapped_column(default=get_now)]
JsonObject = dict[str, Any]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB,
        list[JsonObject]: JSONB,
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
    }


class Entity(Base):
    """A table with a UUID primary key."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


class NamedEntity(Entity):
    """An entity whose search_key follows its name."""

    __abstract__ = True

    name: Mapped[str]
    search_key: Mapped[str]

    @validates("name")
    def update_search_key(self, _: str, name: str) -> str:
        self.search_key = build_search_key(name)
        return name
