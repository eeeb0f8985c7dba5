"""The ways in which a running run ends. Each is one transaction on a locked source and run."""

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.sheets import service
from moftah.sheets.failures import SheetError, UnresolvedColumnsError
from moftah.sheets.importing.apply import apply_changes
from moftah.sheets.importing.batch import UnitBatch
from moftah.sheets.importing.compare import (
    Comparison,
    compare_units,
    list_changes,
    list_review_reasons,
)
from moftah.sheets.importing.schemas import SheetChangeKind, SheetReport, SheetReviewReason
from moftah.sheets.importing.staging import stage_batch
from moftah.sheets.mapping import merge_mapping
from moftah.sheets.models import SheetRun, SheetRunStatus, SheetSource
from moftah.sheets.runs import ReceivedFile, close_run
from moftah.sheets.schemas import SheetMappingUpdate

logger = structlog.get_logger()


async def import_batch(
    session: AsyncSession,
    source: SheetSource,
    run: SheetRun,
    *,
    file: ReceivedFile,
    batch: UnitBatch,
) -> None:
    """Compare batch with the inventory, and apply it unless it needs an admin's confirmation."""
    developer = await service.lock_developer(session, source)
    await stage_batch(session, batch)
    comparison = await compare_units(session, source_id=source.id)
    await record_comparison(session, run, batch=batch, comparison=comparison)

    reasons = list_review_reasons(comparison)
    if source.url is None or source.is_mapping_unconfirmed:
        reasons.append(SheetReviewReason.PREVIEW)
    if reasons and run.confirmed_at is None:
        request_review(run, file=file, reasons=reasons)
        return

    await apply_changes(session, source_id=source.id, is_first_import=source.last_synced_at is None)
    run.file_name, run.received_at = file.name, file.received_at
    close_run(run, SheetRunStatus.APPLIED)
    source.file_name, source.last_synced_at = file.name, file.received_at
    source.is_mapping_unconfirmed = False
    if source.url is None:
        source.file_content = file.content
    if comparison.change_counts or source.content_changed_at is None:
        source.content_changed_at = file.received_at
    # Saving the matched names keeps their units listed when an admin renames a project.
    source.mapping = merge_mapping(
        source.mapping, SheetMappingUpdate(projects=batch.project_ids_by_name)
    )
    await service.update_developer_sync_time(session, developer)


async def record_comparison(
    session: AsyncSession, run: SheetRun, *, batch: UnitBatch, comparison: Comparison
) -> None:
    report, counts = batch.report, comparison.change_counts
    changes = []
    for kind in SheetChangeKind:
        if counts[kind]:
            changes += await list_changes(session, kind)
    run.report = report.model_copy(update={"changes": changes}).model_dump(mode="json")
    run.unit_count = batch.unit_count
    run.new_count = counts[SheetChangeKind.NEW]
    run.repriced_count = counts[SheetChangeKind.REPRICED]
    run.updated_count = counts[SheetChangeKind.UPDATED]
    run.unlisted_count = counts[SheetChangeKind.UNLISTED]
    run.row_error_count = batch.row_error_count
    run.unknown_value_count = len(
        report.unknown_projects + report.unknown_types + report.unknown_statuses
    )


def request_review(run: SheetRun, *, file: ReceivedFile, reasons: list[SheetReviewReason]) -> None:
    """Keep file with the run, so that a confirmation applies exactly what was reviewed."""
    run.status = SheetRunStatus.NEEDS_REVIEW
    run.review_reasons = [reason.value for reason in reasons]
    run.file_name, run.file_content, run.received_at = file


def request_columns(run: SheetRun, *, file: ReceivedFile, error: UnresolvedColumnsError) -> None:
    request_review(run, file=file, reasons=[SheetReviewReason.UNRESOLVED_COLUMNS])
    run.error_code, run.error_message = error.code.value, str(error)
    run.report = SheetReport(layouts=error.layouts).model_dump(mode="json")


def fail_run(run: SheetRun, error: SheetError) -> None:
    logger.warning("sheet_sync_failed", source_id=str(run.source_id), error=str(error))
    run.error_code, run.error_message = error.code.value, str(error)
    close_run(run, SheetRunStatus.FAILED)
