<svg class="house" viewBox="0 0 160 120" aria-hidden="true">
  <path d="M26 4v112M134 4v112M4 108h152" stroke="#c4c4c4" stroke-dasharray="5 5"/>
  <path d="M34 96V50l46-34 46 34v46M70 96V68h20v28M44 64h15v15H44zM101 64h15v15h-15z" fill="none" stroke="#5c5c5c" stroke-width="2" stroke-linejoin="round"/>
  <rect x="26" y="96" width="108" height="12" rx="3" fill="#f60"/>
</svg>
