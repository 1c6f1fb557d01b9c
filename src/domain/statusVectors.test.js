import { computeBadge } from './badge';
import { selectAnchorDate } from './period';
import { evaluatePrivilege } from './status';
import { loadVectors } from '../../tests/support/vectors';

test.each(loadVectors('status.json'))('$name', (vector) => {
  const { privilege, usageEvents, today, expected } = vector;

  const anchorDate = selectAnchorDate(privilege, vector);
  const evaluation = evaluatePrivilege(privilege, anchorDate, usageEvents, today);
  const badge = computeBadge(privilege, evaluation, today);

  expect({ ...evaluation, badge }).toMatchObject(expected);
});
