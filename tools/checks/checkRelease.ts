import './lockfile.check';
import './nativeProjects.check';
import './releaseBundle.check';
