import type { TagLabels } from '@/catalogue/catalogueText';
import type { FilterGroup, FilterValue } from '@/domain/search/filters';

type FilterLabels = { [Group in FilterGroup]: Record<FilterValue<Group>, string> };

export function getFilterLabel<Group extends FilterGroup>(
  tags: TagLabels,
  group: Group,
  value: FilterValue<Group>,
): string {
  const labels: FilterLabels = {
    goalIds: tags.goal,
    situationIds: tags.situation,
    bodyAreaIds: tags.bodyArea,
    categoryIds: tags.category,
    difficulties: tags.difficulty,
    postures: tags.posture,
  };
  return labels[group][value];
}
