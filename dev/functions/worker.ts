import { modelAnalyzers } from '../../functions/src/scoring/analyzers';
import { serveAnalyzers } from '../../functions/src/scoring/serveAnalyzers';
import { findSpeechModelFiles } from '../../functions/src/scoring/speech/modelFiles';
import { pauseOnlyAnalyzer } from './pauseOnlyAnalyzer';

if (findSpeechModelFiles()) {
  serveAnalyzers(modelAnalyzers);
} else {
  console.warn(
    'SPEECH_MODEL_DIR names no speech model. A stand-in scores recordings by length and pauses only.',
  );
  serveAnalyzers({ ...modelAnalyzers, ...pauseOnlyAnalyzer });
}
