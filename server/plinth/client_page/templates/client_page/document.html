{% load l10n %}<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
  <meta name="robots" content="noindex, nofollow">
  <meta name="referrer" content="no-referrer">
  <meta name="theme-color" content="#F2F2F2">
  <link rel="icon" href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Cpath d='M7 23V13l9-8 9 8v10' fill='none' stroke='%23777' stroke-width='3'/%3E%3Crect x='3' y='23' width='26' height='6' rx='1.5' fill='%23f60'/%3E%3C/svg%3E">
  {% block head %}{% endblock %}
  <style>{{ styles }}</style>
</head>
{% localize off %}{% block body %}{% endblock %}{% endlocalize %}
</html>
