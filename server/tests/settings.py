TEST_SECRET_KEY = "test-secret-key-with-at-least-32-bytes"
