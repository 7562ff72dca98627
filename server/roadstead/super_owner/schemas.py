from pydantic import Field

from roadstead.core.schemas import ApiModel


class SuperOwnerCriterion(ApiModel):
    value: float | None = Field(description="Unrounded; rates run from 0 to 1. Null without data.")
    threshold: float
    is_met: bool


class SuperOwnerProgress(ApiModel):
    super_owner: bool = Field(description="The result of the last daily run.")
    qualifies: bool = Field(description="Whether every criterion is met now.")
    trips: SuperOwnerCriterion
    rating: SuperOwnerCriterion
    cancellation_rate: SuperOwnerCriterion
    answer_rate: SuperOwnerCriterion
