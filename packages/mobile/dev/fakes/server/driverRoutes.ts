import type {
  DriverDetail,
  DriverPage,
  DriverReview,
} from '../../../src/services/api/drivers';
import type { Schemas } from '../../../src/services/api/types';
import {
  FakeHttpError,
  getRecord,
  toPage,
  type FakeRouter,
} from './FakeRouter';

export function buildDriver(
  overrides: Partial<DriverDetail> = {}
): DriverDetail {
  return {
    id: 'driver-1',
    userId: 'user-2',
    displayName: 'Marco Bellini',
    vehicleType: 'van',
    seats: 7,
    area: 'Monte-Carlo',
    plate: 'MC 4821',
    make: 'Renault Trafic',
    colour: 'Black',
    photoUrl: null,
    ratingSum: 9,
    ratingCount: 2,
    ratingAverage: 4.5,
    starCounts: [5, 4, 3, 2, 1].map(stars => ({
      stars,
      count: stars >= 4 ? 1 : 0,
    })),
    upvotes: 10,
    upvoted: false,
    score: 3.53,
    hidden: false,
    myReview: null,
    ...overrides,
  };
}

export function buildReview(
  overrides: Partial<DriverReview> = {}
): DriverReview {
  return {
    id: 'review-1',
    driverId: 'driver-1',
    authorId: 'user-3',
    authorName: 'Emma Walsh',
    stars: 4,
    comment: 'Calm and on time.',
    upvoted: false,
    hidden: false,
    createdAt: '2027-03-01T10:00:00Z',
    ...overrides,
  };
}

export function addDriverRoutes(router: FakeRouter) {
  const records = {
    drivers: [] as DriverDetail[],
    reviews: [] as DriverReview[],
    ownProfile: null as DriverDetail | null,
  };

  function setUpvote(driverId: string, upvoted: boolean): DriverDetail {
    const driver = getRecord(records.drivers, driverId);
    const upvotes = driver.upvotes + (upvoted ? 1 : -1);
    return Object.assign(driver, { upvoted, upvotes });
  }

  function getOwnProfile(): DriverDetail {
    if (!records.ownProfile) throw new FakeHttpError(404, 'no_driver_profile');
    return records.ownProfile;
  }

  router.addRoute('GET', '/drivers', (): DriverPage => ({
    ...toPage(records.drivers),
    totalCount: records.drivers.length,
  }));
  router.addRoute('GET', '/drivers/:id', ({ pathParams }) =>
    getRecord(records.drivers, pathParams.id)
  );
  router.addRoute('GET', '/drivers/areas', () =>
    toPage(records.drivers.map(({ area }) => ({ name: area, driverCount: 1 })))
  );
  router.addRoute('GET', '/drivers/:id/reviews', () => toPage(records.reviews));
  router.addRoute<Schemas['DriverReviewRequest'], DriverDetail>(
    'PUT',
    '/drivers/:id/review',
    ({ pathParams, body: { stars, comment } }) =>
      Object.assign(getRecord(records.drivers, pathParams.id), {
        myReview: buildReview({ stars, comment }),
      })
  );
  router.addRoute('PUT', '/drivers/:id/upvote', ({ pathParams }) =>
    setUpvote(pathParams.id, true)
  );
  router.addRoute('DELETE', '/drivers/:id/upvote', ({ pathParams }) =>
    setUpvote(pathParams.id, false)
  );

  router.addRoute('GET', '/me/driver-profile', getOwnProfile);
  router.addRoute<Schemas['DriverProfileRequest'], DriverDetail>(
    'PUT',
    '/me/driver-profile',
    ({ body }) =>
      (records.ownProfile = buildDriver({ ...records.ownProfile, ...body }))
  );
  router.addRoute(
    'DELETE',
    '/me/driver-profile',
    () => (records.ownProfile = null)
  );
  router.addRoute('PUT', '/me/driver-profile/photo', () =>
    Object.assign(getOwnProfile(), { photoUrl: '/api/driver-photos/photo-1' })
  );
  router.addRoute('DELETE', '/me/driver-profile/photo', () =>
    Object.assign(getOwnProfile(), { photoUrl: null })
  );

  return records;
}
