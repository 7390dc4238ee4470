import { modelAnalyzers } from './analyzers';
import { serveAnalyzers } from './serveAnalyzers';

serveAnalyzers(modelAnalyzers);
