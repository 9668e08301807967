PUBLIC_OPERATIONS = ["getHealth", "getReadiness", "requestCode", "verifyCode"]
UNSCOPED_OPERATIONS = ["signOut", "getAccount", "updateAccount", "deleteAccount"]
