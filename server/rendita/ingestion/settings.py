"""Settings of the imports that use the network."""

from typing import Annotated

from pydantic import Field, field_validator

from rendita.enums import RentSegment
from rendita.ingestion.sources.registry import NETWORK_SOURCES
from rendita.settings import CommaSeparated, EnvironmentSettings

RENTS_BASE_URL = (
    "https://static.data.gouv.fr/resources/"
    "carte-des-loyers-indicateurs-de-loyers-dannonce-par-commune-en-2025"
)

DownloadUrl = Annotated[str, Field(pattern=r"^https?://[\w.-]+(:\d+)?/\S*$")]


class IngestionSettings(EnvironmentSettings):
    # Empty by default, because both platforms' terms restrict reuse.
    listing_sources: CommaSeparated = Field(default_factory=list)
    sales_url: DownloadUrl = (
        "https://files.data.gouv.fr/geo-dvf/latest/csv/{year}/departements/{department}.csv.gz"
    )
    small_apartment_rents_url: DownloadUrl = (
        f"{RENTS_BASE_URL}/20251211-144934/pred-app12-mef-dhup.csv"
    )
    large_apartment_rents_url: DownloadUrl = (
        f"{RENTS_BASE_URL}/20251211-144951/pred-app3-mef-dhup.csv"
    )
    house_rents_url: DownloadUrl = f"{RENTS_BASE_URL}/20251211-145039/pred-mai-mef-dhup.csv"
    tax_rates_url: DownloadUrl = (
        "https://data.economie.gouv.fr/api/explore/v2.1/catalog/datasets/"
        "fiscalite-locale-des-particuliers/exports/csv"
    )

    @field_validator("listing_sources")
    @classmethod
    def reject_unknown_sources(cls, names: list[str]) -> list[str]:
        if unknown_names := [name for name in names if name not in NETWORK_SOURCES]:
            raise ValueError(
                f"unknown source {unknown_names[0]!r}; choose from {', '.join(NETWORK_SOURCES)}"
            )
        return names

    def get_rents_url(self, segment: RentSegment) -> str:
        return {
            RentSegment.SMALL_APARTMENT: self.small_apartment_rents_url,
            RentSegment.LARGE_APARTMENT: self.large_apartment_rents_url,
            RentSegment.HOUSE: self.house_rents_url,
        }[segment]
