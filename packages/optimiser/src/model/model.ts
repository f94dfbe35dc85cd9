import type { Problem, Van } from '../problem.ts';
import { Cargo } from './cargo.ts';
import { Neighbourhood } from './neighbourhood.ts';
import { Prices } from './prices.ts';
import { tasksByStop, type Task } from './tasks.ts';
import { Timetable } from './timetable.ts';
import { Travel } from './travel.ts';

/** A problem in the form that the search reads quickly. */
export class Model {
  readonly stopCount: number;
  readonly vans: Van[];
  readonly largestVansFirst: number[];
  readonly travel: Travel;
  readonly timetable: Timetable;
  readonly cargo: Cargo;
  readonly prices: Prices;
  readonly neighbourhood: Neighbourhood;
  readonly taskOf: (Task | undefined)[];
  readonly tasks: Task[];
  /** Nearly every task has just one stop that matters, so pairs hardly bind the order. */
  readonly isTour: boolean;
  readonly sharesWork: boolean;
  /** Whether any order of stops could be late or overloaded. If not, only cost is tracked. */
  readonly constrained: boolean;

  constructor(problem: Problem) {
    this.stopCount = problem.stops.length;
    this.vans = problem.vans;
    const capacityOf = (van: number) => this.vans[van]!.capacity ?? Number.MAX_VALUE;
    this.largestVansFirst = [...this.vans.keys()].sort((a, b) => capacityOf(b) - capacityOf(a));
    this.travel = new Travel(problem);
    this.timetable = new Timetable(problem);
    this.cargo = new Cargo(problem, this.travel.size);
    this.prices = new Prices(problem);
    this.taskOf = tasksByStop(problem, this.cargo);
    this.tasks = [...new Set(this.taskOf)].filter((task) => task !== undefined);
    this.neighbourhood = new Neighbourhood(this.stopCount, this.tasks, this.travel);
    this.isTour = this.neighbourhood.landmarks.length <= 1.1 * this.tasks.length;
    this.sharesWork = problem.goal === 'share-work' && this.vans.length > 1;

    const allGoods = problem.jobs.reduce((sum, job) => sum + (job.load ?? 0), 0);
    this.constrained =
      this.sharesWork ||
      this.prices.minute > 0 ||
      this.timetable.latest.some(Number.isFinite) ||
      this.vans.some(({ capacity = Infinity, load = 0 }) => load + allGoods > capacity);
  }
}
