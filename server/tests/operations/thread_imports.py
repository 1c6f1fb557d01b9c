"""Serves the pickled requests in the file `sys.argv[1]`, and fails if a thread imports a module."""

import pickle
import sys
from pathlib import Path
from threading import current_thread, main_thread

from wsgi import app

module_names = []


class ImportRecorder:
    def find_spec(self, name, *_arguments):
        if current_thread() is not main_thread():
            module_names.append(name)


sys.meta_path.insert(0, ImportRecorder())
for request in pickle.loads(Path(sys.argv[1]).read_bytes()):
    response = app.test_client().open(**request)
    assert response.status_code in (200, 201, 422), response.text
sys.exit(f"Imported in a thread: {module_names}" if module_names else None)
