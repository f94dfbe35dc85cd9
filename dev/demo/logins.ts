export const DEMO_PASSWORD = 'drumbun-demo';

const person = (role: 'admin' | 'dispatcher' | 'driver', account: string, name: string) => ({
  role,
  name,
  email: `${account}@drumbun.test`,
  password: DEMO_PASSWORD,
});

/** The admin's email until the demo company is complete. */
export const UNFINISHED_EMAIL = 'unfinished@drumbun.test';

export const LOGINS = {
  admin: person('admin', 'admin', 'Ana Munteanu'),
  dispatcher: person('dispatcher', 'dispatcher', 'Dana Ilieș'),
  /** The one driver whose van is not simulated. */
  driver: person('driver', 'driver', 'Vasile Țurcanu'),
  mihai: person('driver', 'mihai', 'Mihai Crăciun'),
  costel: person('driver', 'costel', 'Costel Hrișcă'),
  ionut: person('driver', 'ionut', 'Ionuț Bălan'),
};
