rules_version = '2';

// Anything that is not allowed here is denied. The callable functions use the Admin SDK, which bypasses these
// rules, and make every write except the three below: teacherProfiles, taskProgress and pushTokens.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collectionName, id) {
      return /databases/$(database)/documents/$(collectionName)/$(id);
    }

    // A deleted account's ID token stays valid for up to an hour.
    function isSignedIn() {
      return request.auth != null && !exists(getPath('deletions', request.auth.uid));
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && isSignedIn();
    }

    function isOwningTeacher() {
      return isUser(resource.data.teacherId);
    }

    function isOwningTeacherOrParent() {
      return isOwningTeacher() || isUser(resource.data.parentUserId);
    }

    function isClassMember(classId) {
      return isSignedIn() && exists(getPath('members', classId + '_' + request.auth.uid));
    }

    function changesOnly(fieldNames) {
      let storedData = resource == null ? {} : resource.data;
      return request.resource.data.diff(storedData).affectedKeys().hasOnly(fieldNames);
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      // A deleted account may see that its document is gone, so its other phones clear their data.
      allow get: if resource == null && request.auth != null && request.auth.uid == userId;
    }

    match /teacherProfiles/{userId} {
      function isValidProfile(profile) {
        return profile.realName.matches("[\\p{L}\\p{N}][\\p{L}\\p{M}\\p{N} ·()'’-]{1,19}")
          && profile.gender in ['female', 'male', null]
          && isIntegerBetween(profile.gradeTaught, 1, 6)
          && exists(getPath('schools', profile.schoolId));
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['realName', 'gender', 'gradeTaught', 'schoolId'])
        && isValidProfile(request.resource.data);
    }

    match /pushTokens/{userId} {
      function isValidPushToken(pushToken) {
        return pushToken.token is string
          && isIntegerBetween(pushToken.token.size(), 1, 4096)
          && pushToken.platform in ['ios', 'android']
          && pushToken.language in ['zh', 'en'];
      }

      allow get, delete: if isUser(userId);
      allow create, update: if isUser(userId)
        && changesOnly(['token', 'platform', 'language'])
        && isValidPushToken(request.resource.data);
    }

    match /schools/{schoolId} {
      allow read: if isSignedIn();
    }

    match /libraryItems/{itemId} {
      allow read: if isSignedIn() && get(getPath('users', request.auth.uid)).data.role == 'teacher';
    }

    match /classes/{classId} {
      allow read: if isOwningTeacher();
    }

    match /students/{studentId} {
      allow read: if isOwningTeacherOrParent();
    }

    match /tasks/{taskId} {
      allow read: if isOwningTeacher() || isClassMember(resource.data.classId);
    }

    match /taskStats/{taskId} {
      allow read: if isOwningTeacher();
    }

    match /taskKeyTerms/{taskId} {
      allow read: if isOwningTeacher();
    }

    match /reminders/{reminderId} {
      allow read: if isOwningTeacher();
    }

    match /submissions/{submissionId} {
      allow read: if isOwningTeacherOrParent();
    }

    match /reports/{submissionId} {
      allow read: if isOwningTeacherOrParent();
    }

    match /readingLogs/{workId} {
      allow read: if isOwningTeacherOrParent();
    }

    match /flowers/{workId} {
      allow read: if isOwningTeacherOrParent();
    }

    match /taskProgress/{workId} {
      function matchesStudentAndTask(progress) {
        let student = get(getPath('students', progress.studentId)).data;
        let task = get(getPath('tasks', progress.taskId)).data;
        return workId == progress.taskId + '_' + progress.studentId
          && !student.removed
          && progress.parentUserId == student.parentUserId
          && progress.teacherId == student.teacherId
          && progress.classId == student.classId
          && progress.classId == task.classId;
      }

      // Each field is optional, so a missing one defaults to a valid value.
      function isValidProgress(progress) {
        return progress.get('openedAt', request.time) is timestamp
          && progress.get('lastTakeAt', request.time) is timestamp
          && progress.get('activityAt', request.time) is timestamp
          && progress.get('activity', 'idle') in ['idle', 'practising', 'uploading']
          && isIntegerBetween(progress.get('takeCount', 0), 0, 10000);
      }

      allow read: if isOwningTeacherOrParent();
      allow create, update: if isUser(request.resource.data.parentUserId)
        && changesOnly([
          'taskId', 'studentId', 'classId', 'teacherId', 'parentUserId',
          'openedAt', 'takeCount', 'lastTakeAt', 'activity', 'activityAt'
        ])
        && isValidProgress(request.resource.data)
        && matchesStudentAndTask(request.resource.data);
    }
  }
}
