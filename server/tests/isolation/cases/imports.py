PUBLIC_OPERATIONS = ["importPhoto", "importVoice", "importText"]
UNSCOPED_OPERATIONS = ["getImportQuota"]
