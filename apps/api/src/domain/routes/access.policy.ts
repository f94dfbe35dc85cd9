import type { Role } from '@drumbun/shared/contracts/common';

interface Person {
  userId: string;
  role: Role;
}

export const maySee = ({ role, userId }: Person, route: { driverId: string | null }) =>
  role !== 'driver' || route.driverId === userId;

/** A driver who lost the route while offline may still send what they did on it. */
export const mayReportOn = (
  person: Person,
  route: { driverId: string | null; formerDriverIds: string[] },
) => maySee(person, route) || route.formerDriverIds.includes(person.userId);
