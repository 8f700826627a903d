import { AboutScreen } from './AboutScreen';
import { FeedbackScreen } from './FeedbackScreen';
import { ReportScreen } from './ReportScreen';
import { SuspendedScreen } from './SuspendedScreen';

export const aboutRoutes = {
  About: AboutScreen,
  Feedback: FeedbackScreen,
  Report: ReportScreen,
  Suspended: SuspendedScreen,
};
