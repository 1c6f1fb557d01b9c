import { buildDirectionsUrl } from './directions';
import { buildRegion, estimateDistanceKm } from './geography';
import { buildClusters, buildNearestBranchCamera, MAX_MARKER_COUNT } from './mapLayout';
import { buildUsableEntries, collectNearbyPrivilegeIds, findWiderRadius } from './nearby';
import { createBenefit, TODAY } from '../../tests/support/benefits';

describe('buildUsableEntries', () => {
  const buildBranch = (...benefits) => ({ privilegeIds: benefits.map(({ id }) => id) });

  test.each([
    ['hidden', { state: { dismissed: true } }],
    ['used up', { usesPerPeriod: 1, uses: [{ usageDate: TODAY }] }],
    ['expired', { validTo: '2027-03-09' }],
  ])('a %s benefit is dropped, as is a branch that has no other', (_name, fields) => {
    const [unusable, usable] = [createBenefit(fields), createBenefit()];
    const branches = [buildBranch(unusable), buildBranch(unusable, usable)];

    const entries = buildUsableEntries(branches, [unusable, usable]);

    expect(entries.map(({ benefits }) => benefits)).toEqual([[usable]]);
  });

  test('a branch whose privileges are not in the catalog yet is dropped', () => {
    expect(buildUsableEntries([{ privilegeIds: ['unknown'] }], [createBenefit()])).toEqual([]);
  });

  test('benefits that end soon come first, the earliest at the top', () => {
    const benefits = [null, '2027-03-15', '2027-03-11'].map((validTo) =>
      createBenefit({ validTo }),
    );

    const [entry] = buildUsableEntries([buildBranch(...benefits)], benefits);

    expect(entry.benefits).toEqual([...benefits].reverse());
  });
});

test('collectNearbyPrivilegeIds leaves out branches beyond 5 km', () => {
  const branches = [
    { distanceKm: 5, privilegeIds: ['near', 'both'] },
    { distanceKm: 5.001, privilegeIds: ['far', 'both'] },
  ];

  expect(collectNearbyPrivilegeIds(branches)).toEqual(new Set(['near', 'both']));
});

test.each([
  [1, 3, 5],
  [1, 12, 20],
  [5, 5, 20],
  [5, 20.1, undefined],
])('findWiderRadius from %s km to a branch at %s km is %s', (radiusKm, distanceKm, expected) => {
  expect(findWiderRadius(radiusKm, distanceKm)).toBe(expected);
});

describe('geography', () => {
  test('a distance across the antimeridian takes the short way', () => {
    const distanceKm = estimateDistanceKm({ lat: 0, lon: 179.99 }, { lat: 0, lon: -179.99 });

    expect(distanceKm).toBeCloseTo(2.224);
  });

  test('a region at the pole spans a valid range of longitudes', () => {
    expect(buildRegion({ lat: 90, lon: 0, radiusKm: 20 }).longitudeDelta).toBeLessThan(180);
  });
});

describe('buildClusters', () => {
  const viewport = { lat: 0, lon: 0, kmPerPoint: 0.01 };
  const buildBranches = (count, stepDegrees) =>
    Array.from({ length: count }, (_, id) => ({ id, lat: 0, lon: id * stepDegrees }));
  const listIds = (clusters) => clusters.map(({ branch }) => branch.id);

  test('branches at one point share the marker of the first', () => {
    const branches = buildBranches(12, 0);

    expect(buildClusters(branches, viewport)).toEqual([{ branch: branches[0], branchCount: 12 }]);
  });

  test.each([0.001, -0.001])(
    'a branch at latitude %s joins a close one across the equator',
    (lat) => {
      const branches = [lat, -lat].map((degrees, id) => ({ id, lat: degrees, lon: 0 }));

      expect(buildClusters(branches, viewport)).toMatchObject([{ branchCount: 2 }]);
    },
  );

  test('the selected branch leaves its cluster', () => {
    const clusters = buildClusters(buildBranches(3, 0), viewport, 1);

    expect(clusters).toMatchObject([
      { branch: { id: 0 }, branchCount: 2 },
      { branch: { id: 1 }, branchCount: 1 },
    ]);
  });

  test("of 500 separate branches, only those closest to the viewport's center get a marker", () => {
    const branches = buildBranches(500, 0.01);

    const clusters = buildClusters(branches, { ...viewport, lon: 5 });

    expect(listIds(clusters)).toEqual(branches.slice(-MAX_MARKER_COUNT).map(({ id }) => id));
  });

  test('the selected branch has a marker beyond the limit', () => {
    expect(listIds(buildClusters(buildBranches(500, 0.01), viewport, 499))).toContain(499);
  });
});

describe('buildNearestBranchCamera', () => {
  const origin = { lat: 45, lon: -122 };

  test('a branch within 20 km is shown together with the origin', () => {
    const camera = buildNearestBranchCamera(origin, { lat: 45.1, lon: -122, distanceKm: 11 });

    expect(camera).toMatchObject(origin);
    expect(camera.radiusKm).toBeGreaterThan(11);
  });

  test('a distant branch becomes the center', () => {
    const camera = buildNearestBranchCamera(origin, { lat: 47, lon: -122, distanceKm: 222 });

    expect(camera).toMatchObject({ lat: 47, lon: -122 });
  });
});

describe('buildDirectionsUrl', () => {
  const branch = { name: 'Café (A&B) #1?daddr=0,0', lat: 1e-7, lon: -122.6817 };

  test('on iOS the name cannot alter the destination', () => {
    const { searchParams } = new URL(buildDirectionsUrl('ios', branch));

    expect([...searchParams]).toEqual([
      ['daddr', '0.000000,-122.681700'],
      ['q', branch.name],
    ]);
  });

  test('on Android the name is one encoded label', () => {
    expect(buildDirectionsUrl('android', branch)).toBe(
      'geo:0.000000,-122.681700?q=0.000000,-122.681700(Caf%C3%A9%20%28A%26B%29%20%231%3Fdaddr%3D0%2C0)',
    );
  });
});
