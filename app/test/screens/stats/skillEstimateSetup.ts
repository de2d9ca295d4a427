import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';

export async function renderSkillEstimate(matches) {
  const services = await renderApp({ records: { match: matches } });
  await openTab('Stats');
  await pressButton(/^Skill level/);
  return services;
}
