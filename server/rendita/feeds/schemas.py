from pydantic import Field

from rendita.schemas import Schema


class SkippedFeedRow(Schema):
    line_number: int | None
    reason: str
    detail: str


class FeedReport(Schema):
    read_count: int
    created_count: int
    updated_count: int
    merged_count: int
    expired_count: int
    skipped_counts: dict[str, int] = Field(description="The number of rows for each reason.")
    skipped_examples: list[SkippedFeedRow] = Field(description="The first rows for each reason.")
