import { PROBLEM_MESSAGES } from '../constants/messages';
import { useAction } from '../hooks/useAction';
import { useAppParts } from '../hooks/useAppParts';
import { useMonitorStatus } from '../hooks/useMonitorStatus';
import NoticeBanner from './NoticeBanner';

/** A banner for each reason why alerts may not arrive. */
export default function ProblemBanners() {
  const { problems } = useMonitorStatus();
  const [handleRemedy] = useAction(useAppParts().remedy);
  return problems.map((problem) => (
    <NoticeBanner key={problem} {...PROBLEM_MESSAGES[problem]} onAction={() => handleRemedy(problem)} />
  ));
}
