import type { Topic } from '../contracts/endpoint.ts';

const quietMs = (topic: Topic) => (topic === 'positions' ? 3000 : 250);

/**
 * A topic's first change shows at once; those that follow it closely are refreshed together.
 * Topics that change together stay together, so that a read of several of them is repeated once.
 */
export function paceChanges(refresh: (topics: Topic[]) => void) {
  const resting = new Map<Topic, ReturnType<typeof setTimeout>>();
  const missed = new Set<Topic>();

  function hear(topics: readonly Topic[]) {
    const due = topics.filter((topic) => !resting.has(topic));
    topics.filter((topic) => resting.has(topic)).forEach((topic) => missed.add(topic));
    for (const ms of new Set(due.map(quietMs))) {
      const group = due.filter((topic) => quietMs(topic) === ms);
      const timer = setTimeout(() => wake(group), ms);
      group.forEach((topic) => resting.set(topic, timer));
    }
    if (due.length > 0) refresh(due);
  }

  function wake(group: Topic[]) {
    group.forEach((topic) => resting.delete(topic));
    hear(group.filter((topic) => missed.delete(topic)));
  }

  return { hear, stop: () => resting.forEach((timer) => clearTimeout(timer)) };
}
