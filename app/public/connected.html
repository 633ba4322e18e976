<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="data:," />
    <title>Layertally</title>
    <script>
      sessionStorage.setItem('layertally-sign-in-answer', location.search);
      location.replace('/');
    </script>
  </head>
</html>
