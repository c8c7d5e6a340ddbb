rules_version = '2';

// Whatever no rule below allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A deleted user's token lasts up to an hour on their other devices, which
    // must neither upload again nor take the emptied account for a synced one.
    function isOpen(uid) {
      return !exists(/databases/$(database)/documents/closedAccounts/$(uid));
    }

    // The collections of the table of kinds in src/types/records.
    function isSynced(collection) {
      return collection in [
        'shifts', 'patterns', 'patternGaps', 'people', 'knownRanges', 'sharer',
        'paySchedule', 'accounts', 'bills', 'occurrences',
        'savingsPlans', 'contributions', 'alarmPlans'
      ];
    }

    function isStamp(time) {
      return time is int && time >= 0
        && time <= request.time.toMillis() + 5 * 60 * 1000;
    }

    function isRecord(doc) {
      return doc.keys().hasOnly(['format', 'body', 'updatedAt', 'deviceId', 'queuedAt', 'syncedAt'])
        && doc.format is int && doc.format >= 1
        && doc.body is string && doc.body.size() <= 200000
        && doc.deviceId is string && doc.deviceId.size() <= 40
        && isStamp(doc.updatedAt)
        && isStamp(doc.queuedAt)
        && doc.syncedAt == request.time;
    }

    // The same version may be sent again, after a lost acknowledgement.
    function supersedes(doc, old) {
      return doc.format >= old.format
        && (doc.updatedAt > old.updatedAt
          || (doc.updatedAt == old.updatedAt && doc.deviceId >= old.deviceId));
    }

    match /users/{uid}/{collection}/{id} {
      function mayWrite() {
        return isOwner(uid) && isSynced(collection) && id.size() <= 120
          && isRecord(request.resource.data) && isOpen(uid);
      }

      allow read: if isOwner(uid) && (isSynced(collection) || collection == 'entitlement')
        && isOpen(uid);
      allow create: if mayWrite();
      allow update: if mayWrite() && supersedes(request.resource.data, resource.data);
    }
  }
}
