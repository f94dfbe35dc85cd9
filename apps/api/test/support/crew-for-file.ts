import { Person } from '../../../../dev/person.ts';
import { hire, signUpCompany } from '../../../../test/support/company.ts';

/** One company for all of a file's tests. Its people can be named at once, and act once tests run. */
export function crewForFile(server) {
  const [office, driver, relief] = [1, 2, 3].map(() => Object.create(Person.prototype));
  const company = { dispatcher: office, driver };

  beforeAll(async () => {
    const { id, admin, ...people } = await signUpCompany(server);
    Object.assign(company, { id, admin });
    Object.assign(office, people.dispatcher);
    Object.assign(driver, people.driver);
    Object.assign(relief, await hire(admin, 'driver', 'Ilie Popa'));
  });
  return { company, office, driver, relief };
}
